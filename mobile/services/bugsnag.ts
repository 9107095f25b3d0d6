import Bugsnag, { type Client, type Config } from "@bugsnag/expo";

export function startBugsnag(config: Config): Promise<Client> {
  return new Promise((resolve) => resolve(Bugsnag.start(config)));
}
