name: Phones

on:
  workflow_dispatch:
  push:
    branches: [main]
  pull_request:
    paths:
      - apps/mobile/**
      - patches/**
      - pnpm-lock.yaml
      - .github/workflows/phones.yml

permissions:
  contents: read

concurrency:
  group: phones-${{ github.ref }}
  cancel-in-progress: true

env:
  INSTALL: npx --yes pnpm@10.34.11 install --frozen-lockfile --ignore-scripts

jobs:
  ios:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 22
      - run: $INSTALL
      - run: brew install xcodegen
      - name: Build the app and its Messages extension, unsigned
        working-directory: apps/mobile/ios
        run: |
          xcodegen
          pod install
          xcodebuild -quiet -workspace Aside.xcworkspace -scheme Aside -configuration Release \
            -destination 'generic/platform=iOS' CODE_SIGNING_ALLOWED=NO build

  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 22
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v4
        with:
          gradle-version: 9.3.1
      - run: $INSTALL
      - name: Build the app, unsigned
        working-directory: apps/mobile/android
        run: gradle assembleRelease -PreactNativeArchitectures=arm64-v8a
