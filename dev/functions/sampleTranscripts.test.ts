import { parseWithRules } from '../../functions/src/parser/parseWithRules';
import { createHandlerRequest } from '../../tests/functions/fixtures';
import { SAMPLE_TRANSCRIPTS } from './sampleTranscripts';

describe.each(['USD', 'KWD', 'JPY'])('in %s', (currency) => {
  it.each(Object.values(SAMPLE_TRANSCRIPTS).flat())('the rules resolve %j to one expense', (text) => {
    const { response } = parseWithRules(createHandlerRequest(text, { currency }));

    expect(response).toMatchObject({ intent: 'expense', additionalEntries: [], parser: 'rules' });
  });
});
