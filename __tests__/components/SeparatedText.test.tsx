import { fireEvent, screen } from '@testing-library/react-native';
import { SeparatedText } from '../../src/components/SeparatedText';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../src/constants/typography';
import { renderComponent } from '../support/renderComponent';

const EXACT_WHITESPACE = { normalizer: (text: string) => text };

function reportLineCount(lineCount: number): void {
  const height = lineCount * TYPOGRAPHY.body.lineHeight * MAX_FONT_SCALE;
  fireEvent(screen.getByText(/^Member/), 'layout', { nativeEvent: { layout: { height } } });
}

test('keeps the dot between parts that fit on one line', () => {
  renderComponent(<SeparatedText>Member · Expires Jan 15</SeparatedText>);

  reportLineCount(1);

  expect(screen.getByText('Member · Expires Jan 15')).toBeOnTheScreen();
});

test('starts a line for each part once the text wraps', () => {
  renderComponent(<SeparatedText note="Sent twice">Member · Expires Jan 15</SeparatedText>);

  reportLineCount(2);

  expect(screen.getByText('Member\nExpires Jan 15\nSent twice', EXACT_WHITESPACE)).toBeOnTheScreen();
});

test('joins the parts again when the text gets shorter', () => {
  renderComponent(<SeparatedText>Member · Expires Jan 15</SeparatedText>);
  reportLineCount(2);

  screen.rerender(<SeparatedText>Member · Expired</SeparatedText>);

  expect(screen.getByText('Member · Expired')).toBeOnTheScreen();
});
