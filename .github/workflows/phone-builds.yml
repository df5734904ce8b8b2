# Compiles both native projects. It needs no secret. See docs/phone-builds.md.
name: Phone builds

on:
  push:
    branches: [main]
    paths-ignore: ['**.md', 'docs/**']
  pull_request:
    paths-ignore: ['**.md', 'docs/**']
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: phone-builds-${{ github.ref }}
  cancel-in-progress: true

jobs:
  android:
    name: Android APK
    runs-on: ubuntu-latest
    timeout-minutes: 60
    env:
      APK_PATH: android/app/build/outputs/apk/release/app-release.apk
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci

      # Only a release build contains the JavaScript bundle, and Android installs only a signed APK.
      - name: Create a signing key for this run
        run: |
          store_file="$RUNNER_TEMP/boxline.keystore"
          password="$(openssl rand -hex 16)"
          keytool -genkeypair -keystore "$store_file" -storepass "$password" \
            -alias boxline -keyalg RSA -keysize 2048 -validity 365 -dname 'CN=Boxline CI'
          {
            echo "ORG_GRADLE_PROJECT_BOXLINE_STORE_FILE=$store_file"
            echo "ORG_GRADLE_PROJECT_BOXLINE_STORE_PASSWORD=$password"
            echo "ORG_GRADLE_PROJECT_BOXLINE_KEY_ALIAS=boxline"
            echo "ORG_GRADLE_PROJECT_BOXLINE_KEY_PASSWORD=$password"
          } >> "$GITHUB_ENV"
          echo "::add-mask::$password"

      - name: Build the release APK
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a,armeabi-v7a

      - name: Check that the APK contains the JavaScript bundle
        run: unzip -l "$APK_PATH" assets/index.android.bundle

      - uses: actions/upload-artifact@v6
        with:
          name: boxline-apk
          path: ${{ env.APK_PATH }}
          if-no-files-found: error

  ios:
    name: iOS, unsigned
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: maxim-lobanov/setup-xcode@v1
        with:
          xcode-version: latest-stable
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci

      - name: Install the pods
        working-directory: ios
        run: bundle exec pod install

      - name: Build the app and its widgets
        run: |
          set -o pipefail
          xcodebuild build \
            -workspace ios/Boxline.xcworkspace \
            -scheme Boxline \
            -configuration Release \
            -destination 'generic/platform=iOS' \
            CODE_SIGNING_ALLOWED=NO 2>&1 | tee xcodebuild.log | xcbeautify

      - if: failure()
        uses: actions/upload-artifact@v6
        with:
          name: xcodebuild-log
          path: xcodebuild.log
          retention-days: 7
