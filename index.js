import { registerRootComponent } from "expo";
import App from "./app/App";
import { devices } from "./app/device";

registerRootComponent(() => <App devices={devices} />);
