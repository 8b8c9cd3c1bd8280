export { DeclarationScreen as default } from '../../../src/screens/sections/personal/DeclarationScreen';
