import {useLayoutEffect, useState} from 'react';

export interface ControlledText {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Returns the `value` and `onChangeText` props for a text input inside a portal.
 * Paper's Portal delivers props one commit late, in which the input would restore
 * the previous `value` and move the cursor. The typed text covers that commit.
 */
export function useControlledText({
  value,
  onChangeText,
}: ControlledText): ControlledText {
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return {
    value: typedText ?? value,
    onChangeText: text => {
      setTypedText(text);
      onChangeText(text);
    },
  };
}
