export { LetterEditorScreen as default } from '../../src/screens/letters/LetterEditorScreen';
