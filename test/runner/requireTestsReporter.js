/** A node:test reporter that fails the run if no test was executed. */
module.exports = async function* reportMissingTests(events) {
  let testCount = 0;
  for await (const {type, data} of events) {
    const isResult = type === 'test:pass' || type === 'test:fail';
    // A file without tests is reported as one test that is named after the file.
    if (
      isResult &&
      !data.skip &&
      data.details.type !== 'suite' &&
      !data.name.endsWith('.test.ts')
    ) {
      testCount += 1;
    }
  }
  if (testCount === 0) {
    process.exitCode = 1;
    yield 'No test was executed.\n';
  }
};
