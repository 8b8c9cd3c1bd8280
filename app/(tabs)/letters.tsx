export { LettersScreen as default } from '../../src/screens/letters/LettersScreen';
