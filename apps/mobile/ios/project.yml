name: Aside

include:
  - ../phone.json

options:
  # expo-image's minimum.
  deploymentTarget:
    iOS: '16.4'

# A plain map, as in phone.json: XcodeGen ignores one that is mixed with `base`.
settings:
  DEVELOPMENT_TEAM: $(ASIDE_APPLE_TEAM_ID)
  MARKETING_VERSION: $(ASIDE_VERSION)
  CURRENT_PROJECT_VERSION: $(ASIDE_BUILD)
  SWIFT_VERSION: '5.0'
  ENABLE_USER_SCRIPT_SANDBOXING: 'NO'

schemes:
  Aside:
    build:
      targets:
        Aside: all

targetTemplates:
  ReactNative:
    platform: iOS
    sources:
      - Shared
      - ${folder}
    settings:
      INFOPLIST_FILE: ${folder}/Info.plist
      CODE_SIGN_ENTITLEMENTS: ${folder}/${folder}.entitlements
      TARGETED_DEVICE_FAMILY: '1'
    postBuildScripts:
      - name: Bundle React Native code and images
        script: /bin/bash "$SRCROOT/bundle.sh" ${entry}
        basedOnDependencyAnalysis: false

targets:
  Aside:
    type: application
    templates: [ReactNative]
    templateAttributes:
      folder: App
      entry: index
    dependencies:
      - target: AsideMessages
    settings:
      PRODUCT_BUNDLE_IDENTIFIER: $(ASIDE_BUNDLE_ID)
      ASSETCATALOG_COMPILER_APPICON_NAME: AppIcon

  AsideMessages:
    type: app-extension.messages
    templates: [ReactNative]
    templateAttributes:
      folder: Messages
      entry: index.extension
    settings:
      PRODUCT_BUNDLE_IDENTIFIER: $(ASIDE_BUNDLE_ID).messages
      ASSETCATALOG_COMPILER_APPICON_NAME: iMessage App Icon
      SKIP_INSTALL: 'YES'
