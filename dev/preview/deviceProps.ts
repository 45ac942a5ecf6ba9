import type {DeviceState, SimulatedDevice} from '../device';

export interface DeviceProps {
  device: SimulatedDevice;
  state: DeviceState;
}
