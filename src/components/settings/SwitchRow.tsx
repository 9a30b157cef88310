import type { ReactNode } from 'react';

import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Switch } from '../ui/Switch';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ icon, title, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListRow icon={icon} title={title} trailing={<Switch label={title} value={value} onValueChange={onChange} />} />
  );
}
