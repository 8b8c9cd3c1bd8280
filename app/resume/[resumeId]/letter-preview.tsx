export { LetterPreviewScreen as default } from '../../../src/screens/email/LetterPreviewScreen';
