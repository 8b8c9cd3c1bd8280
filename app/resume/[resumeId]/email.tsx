export { ComposeEmailScreen as default } from '../../../src/screens/email/ComposeEmailScreen';
