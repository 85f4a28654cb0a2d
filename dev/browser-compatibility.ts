/** Closes the gaps between react-native-web and a phone. */
import { TextInput } from 'react-native';

import { colors } from '@/constants/theme';

// BottomSheetTextInput calls this method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const styleElement = document.createElement('style');
styleElement.textContent = `
  /* A multiline TextInput grows with its content. */
  textarea { field-sizing: content; }
  /* A checked Switch keeps its thumbColor. */
  div:has(+ input[role='switch']:checked) { background-color: ${colors.background} !important; }
  /* A Switch that is hidden from screen readers takes no focus. */
  [aria-hidden='true'] input[role='switch'] { display: none; }
`;
document.head.append(styleElement);
