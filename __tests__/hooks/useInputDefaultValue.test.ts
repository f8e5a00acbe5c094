import { act, renderHook } from '@testing-library/react-native';
import { useInputDefaultValue } from '../../src/hooks/useInputDefaultValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderDefaultValue() {
  return renderHook(
    ({ text, styleKey }) => useInputDefaultValue(text, styleKey),
    {
      initialProps: { text: 'A', styleKey: 'light' },
    },
  );
}

describe('useInputDefaultValue', () => {
  test('follows the text after a style change until typing pauses', () => {
    const { result, rerender } = renderDefaultValue();
    rerender({ text: 'AB', styleKey: 'dark' });
    rerender({ text: 'ABC', styleKey: 'dark' });
    act(() => jest.advanceTimersByTime(500));
    rerender({ text: 'ABCD', styleKey: 'dark' });

    expect(result.current).toBe('ABC');
  });

  test('never returns to older text when the style changes back', () => {
    const { result, rerender } = renderDefaultValue();
    rerender({ text: 'AB', styleKey: 'dark' });
    rerender({ text: 'ABC', styleKey: 'light' });

    expect(result.current).toBe('ABC');
  });
});
