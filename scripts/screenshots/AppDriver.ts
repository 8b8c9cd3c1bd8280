import type { Locator, Page } from 'playwright-core';
import { chooseFile } from '../preview/fileTransfers';

type ControlRole = 'button' | 'radio' | 'switch' | 'tab' | 'textbox';

/** Operates the preview through the roles and names of its controls. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getControl(name: string | RegExp, role: ControlRole = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  press(name: string | RegExp, role?: ControlRole): Promise<void> {
    return this.getControl(name, role).tap();
  }

  fillField(name: string, text: string): Promise<void> {
    return this.getControl(name, 'textbox').fill(text);
  }

  chooseFile(buttonName: string, file: Parameters<typeof chooseFile>[1]): Promise<void> {
    return chooseFile(this.getControl(buttonName), file);
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getText(text).waitFor();
  }

  scrollToText(text: string | RegExp): Promise<void> {
    return this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  private getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }
}
