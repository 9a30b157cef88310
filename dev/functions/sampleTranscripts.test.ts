import { parseWithRules } from '../../functions/src/parser/parseWithRules';
import { createParseRequest } from '../../tests/functions/fixtures';
import { SAMPLE_TRANSCRIPTS } from './sampleTranscripts';

describe.each(['USD', 'KWD', 'JPY'])('in %s', (currency) => {
  it.each(Object.values(SAMPLE_TRANSCRIPTS).flat())('the rules resolve %j to one expense', (text) => {
    const { response } = parseWithRules(createParseRequest(text, { currency }));

    expect(response).toMatchObject({ intent: 'expense', additionalEntries: [], parser: 'rules' });
  });
});
