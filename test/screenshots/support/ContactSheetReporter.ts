import type {Reporter, TestCase, TestResult} from '@playwright/test/reporter';

import {
  CAPTURE_ANNOTATION,
  writeContactSheets,
  type Capture,
} from './contactSheets';

/** Joins the captures of a run into contact sheets, including those of failed tests. */
export default class ContactSheetReporter implements Reporter {
  private readonly captures: Capture[] = [];

  onTestEnd(_test: TestCase, result: TestResult) {
    for (const {type, description} of result.annotations) {
      if (type === CAPTURE_ANNOTATION && description) {
        this.captures.push(JSON.parse(description));
      }
    }
  }

  async onEnd() {
    for (const sheetPath of await writeContactSheets(this.captures)) {
      console.log(`Contact sheet: ${sheetPath}`);
    }
  }
}
