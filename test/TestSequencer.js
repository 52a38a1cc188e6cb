const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isSpecificationTest = (test) => test.path.endsWith('specification.test.tsx');

/**
 * Starts the iOS and the Android run of the specification together. With a cold cache, two workers
 * then transform one platform each, instead of both transforming the same files.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);

    return [
      ...sortedTests.filter(isSpecificationTest),
      ...sortedTests.filter((test) => !isSpecificationTest(test)),
    ];
  }
};
