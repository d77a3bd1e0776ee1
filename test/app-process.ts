import { servicesOn, type FakeIphone } from './fakes/iphone';

/**
 * One run of the app. Every call that it makes on the phone first goes to `beforeCall`, which may
 * throw to make the call fail. Once killed, its calls have no effect and its callbacks never run.
 */
export function startProcess(
  iphone: FakeIphone,
  beforeCall: (call: string, args: unknown[]) => void,
) {
  let isAlive = true;

  function whileAlive(argument) {
    if (typeof argument !== 'function') return argument;
    return (...args) => (isAlive ? argument(...args) : undefined);
  }

  function watched<Part extends object>(partName: string, part: Part): Part {
    return new Proxy(part, {
      get(target, member: string) {
        if (typeof target[member] !== 'function' || member === 'isZoneStale') return target[member];
        return (...args) => {
          if (isAlive) beforeCall(`${partName}.${member}`, args);
          if (!isAlive && partName !== 'clock') throw new Error('The app has been killed');
          return target[member](...args.map(whileAlive));
        };
      },
    });
  }

  const parts = Object.entries(iphone).map(([name, part]) => [name, watched(name, part)]);
  const services = servicesOn(Object.fromEntries(parts));

  return {
    services: { ...services, photos: watched('photos', services.photos) },
    kill() {
      isAlive = false;
      // SQLite drops the open transaction of a process that dies.
      iphone.database.exec('SAVEPOINT killed; ROLLBACK');
    },
  };
}
