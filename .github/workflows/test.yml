name: Test

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

concurrency:
  group: test-${{ github.ref }}
  cancel-in-progress: true

jobs:
  test:
    runs-on: ubuntu-latest
    timeout-minutes: 40
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - run: .ci/run
        env:
          CHOWK_CHROMIUM: google-chrome
      - if: failure()
        uses: actions/upload-artifact@v4
        with:
          name: test-results
          path: |
            build/test
            build/acceptance
            build/stack-*/emulators.log
