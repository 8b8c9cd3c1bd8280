export { EditorScreen as default } from '../../../src/screens/editor/EditorScreen';
