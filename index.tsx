import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { App } from "@/app";
import { createDeviceServices } from "@/services/device/device-services";

const services = createDeviceServices();

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
