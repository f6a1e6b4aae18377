import type { ReactElement } from "react";
import { createDeviceServices } from "@/services/device/device-services";
import { DevApp } from "./dev-app";

const services = createDeviceServices();

export default function PhoneRoot(): ReactElement {
  return <DevApp services={services} />;
}
