import { installRenderRecorder } from "../render-recorder";

installRenderRecorder();
