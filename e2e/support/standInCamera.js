import { createCameraStandIn } from "../../app/device/standIns/camera";

export const camera = createCameraStandIn();
window.standInCamera = camera;
