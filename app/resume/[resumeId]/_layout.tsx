export { ResumeLayout as default } from '../../../src/screens/navigation/ResumeLayout';
