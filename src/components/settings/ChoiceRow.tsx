import { useState, type ReactNode } from 'react';

import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  value: Value;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A row that shows the current value, and opens a sheet with the few alternatives. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactNode {
  const { icon, title, value, options, getLabel, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={getLabel(value)} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={option}
              title={getLabel(option)}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
