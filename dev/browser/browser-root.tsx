import { useState, type ReactElement } from "react";
import { Dimensions, View } from "react-native";
import { DevApp } from "../dev-app";
import { FakeNotificationService, PERMISSIONS } from "../fake-notification-service";
import { createBrowserServices } from "./browser-services";
import { readPreviewOptions } from "./preview-options";

const MAX_PHONE_WIDTH = 430;

function createBrowserRoot(): ReactElement {
  const options = readPreviewOptions();
  const notifications = new FakeNotificationService();
  notifications.permission = PERMISSIONS[options.permission];
  notifications.requiresExactAlarmSetting = options.requiresExactAlarmSetting;

  // Type sizes are in rem, so the root font size stands in for the system's text size.
  document.documentElement.style.fontSize = `${options.fontScale * 100}%`;
  Dimensions.get("window").fontScale = options.fontScale;

  return (
    <View
      style={{
        flex: 1,
        width: "100%",
        maxWidth: MAX_PHONE_WIDTH,
        marginHorizontal: "auto",
        overflow: "hidden",
      }}
    >
      <DevApp
        services={createBrowserServices(notifications, options)}
        fakeNotifications={notifications}
      />
    </View>
  );
}

export function BrowserRoot(): ReactElement {
  const [root] = useState(createBrowserRoot);
  return root;
}
