export { ResumeLayout as default } from '../../../src/screens/navigation/ResumeLayout';

// A deep link opens above the Editor, so that Save and Back return to it.
export const unstable_settings = { anchor: 'index' };
