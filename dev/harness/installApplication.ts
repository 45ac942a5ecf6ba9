import type {DeviceServices} from '../../src/shared/device';
import type {SimulatedDevice} from '../device';

/**
 * Has `device` call `createInstance` at each process start. Returns a getter for the instance of
 * the running process, or of the last one while the process is dead.
 */
export function installApplication<Instance>(
  device: SimulatedDevice,
  createInstance: (services: DeviceServices) => Instance,
): () => Instance {
  let latestInstance: Instance | null = null;
  device.installApplication(services => {
    latestInstance = createInstance(services);
  });
  return () => {
    if (!latestInstance) {
      throw new Error('No process has started on the device');
    }
    return latestInstance;
  };
}
