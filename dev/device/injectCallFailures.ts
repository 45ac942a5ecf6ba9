import type {DeviceServices} from '../../src/shared/device';
import {consumeFault, type Faults} from './faults';

type Method = (...parameters: unknown[]) => unknown;

/** Makes the method named by `faults.failingCallName` throw. Method names are unique across services. */
export function injectCallFailures(
  {random, ...services}: DeviceServices,
  faults: Faults,
): DeviceServices {
  const wrapMethod =
    (name: string, method: Method): Method =>
    (...parameters) => {
      if (
        name === faults.failingCallName &&
        consumeFault(faults, 'failingCallCount')
      ) {
        throw new Error(`Simulated failure of ${name}`);
      }
      return method(...parameters);
    };
  const wrapService = (service: object): object =>
    Object.fromEntries(
      Object.entries(service).map(([name, method]) => [
        name,
        wrapMethod(name, method),
      ]),
    );
  return {
    ...Object.fromEntries(
      Object.entries(services).map(([name, service]) => [
        name,
        wrapService(service),
      ]),
    ),
    random,
  } as DeviceServices;
}
