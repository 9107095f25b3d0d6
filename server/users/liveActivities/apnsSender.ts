import { connect, type ClientHttp2Session, type ClientHttp2Stream } from "node:http2";
import { text } from "node:stream/consumers";

import { importPKCS8, SignJWT, type CryptoKey } from "jose";
import { z } from "zod";

import { MINUTE_MS } from "@chalkline/core/format/durations";

import type { Clock } from "../../platform/clock";
import type { Settings } from "../../platform/settings/settings";
import { StartupError } from "../../platform/startupError";
import type { ActivityPush, PushOutcome, PushSender } from "./pushSender";

/** APNs rejects a provider token older than 60 minutes, or renewed within 20. */
const PROVIDER_TOKEN_TTL_MS = 40 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 10_000;
/** How long APNs stores a push for a device that is offline. */
const PUSH_TTL_SECONDS = 60 * 60;
const APNS_PRIORITIES = { high: 10, low: 5 };
const OUTCOMES_BY_REASON = new Map<string, PushOutcome>([
  ["BadDeviceToken", "invalidToken"],
  ["DeviceTokenNotForTopic", "invalidToken"],
  ["ExpiredToken", "invalidToken"],
  ["Unregistered", "invalidToken"],
  ["Forbidden", "forbidden"],
  ["PayloadTooLarge", "payloadTooLarge"],
]);

const errorBodySchema = z.object({ reason: z.string() });

interface ApnsOptions {
  url: string;
  key: CryptoKey;
  keyId: string;
  teamId: string;
  bundleId: string;
}

function waitForStatus(stream: ClientHttp2Stream): Promise<number | undefined> {
  return new Promise((resolve, reject) => {
    stream.on("response", (headers) => resolve(headers[":status"]));
    stream.on("error", reject);
    stream.on("close", () => reject(new Error("APNs closed the stream without a response")));
  });
}

class ApnsSender implements PushSender {
  private session: ClientHttp2Session | undefined;
  private providerToken: { value: Promise<string>; expiresAtMs: number } | undefined;

  constructor(
    private readonly options: ApnsOptions,
    private readonly clock: Clock,
  ) {}

  async sendActivityPush(push: ActivityPush): Promise<PushOutcome> {
    const { status, body } = await this.sendRequest(push);
    if (status === 200) return "accepted";
    const { reason } = errorBodySchema.parse(JSON.parse(body));
    const outcome = OUTCOMES_BY_REASON.get(reason);
    if (outcome) return outcome;
    if (reason === "ExpiredProviderToken") this.providerToken = undefined;
    throw new Error(`APNs responded with status ${status} and reason ${reason}`);
  }

  close(): void {
    this.session?.destroy();
  }

  private async sendRequest({ token, priority, payload }: ActivityPush) {
    const headers = {
      ":method": "POST",
      ":path": `/3/device/${token}`,
      authorization: `bearer ${await this.getProviderToken()}`,
      "apns-push-type": "liveactivity",
      "apns-topic": `${this.options.bundleId}.push-type.liveactivity`,
      "apns-priority": APNS_PRIORITIES[priority],
      "apns-expiration": payload.aps.timestamp + PUSH_TTL_SECONDS,
    };
    const session = this.getSession();
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
      const stream = session.request(headers, { signal }).end(JSON.stringify(payload));
      return { status: await waitForStatus(stream), body: await text(stream) };
    } catch (error) {
      // A half-open connection would time out every later request too.
      if (signal.aborted) session.destroy();
      throw error;
    }
  }

  /** Reuses one connection, since APNs treats frequent reconnection as an attack. */
  private getSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      // APNs allows one stream until a request has authenticated, and then raises the limit. Node
      // queues the other streams, but would assume a limit of 100 before APNs's first SETTINGS frame.
      const session = connect(this.options.url, { peerMaxConcurrentStreams: 1 });
      // The session's open streams report the error to their callers.
      this.session = session.on("error", () => session.destroy());
    }
    return this.session;
  }

  private getProviderToken(): Promise<string> {
    const now = this.clock.now();
    if (!this.providerToken || this.providerToken.expiresAtMs <= now.getTime()) {
      const value = new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid: this.options.keyId })
        .setIssuer(this.options.teamId)
        .setIssuedAt(now)
        .sign(this.options.key);
      this.providerToken = { value, expiresAtMs: now.getTime() + PROVIDER_TOKEN_TTL_MS };
    }
    return this.providerToken.value;
  }
}

/** Accepts `pem` with line breaks or with `\n` escapes, as one-line environment files need. */
async function importSigningKey(pem: string): Promise<CryptoKey> {
  try {
    return await importPKCS8(pem.replaceAll("\\n", "\n").trim(), "ES256");
  } catch {
    throw new StartupError("Invalid settings. APNS_KEY: must hold the text of a .p8 key file");
  }
}

/** Resolves to `null` if the `APNS_` settings are unset. */
export async function createApnsSender(
  settings: Pick<Settings, Extract<keyof Settings, `APNS_${string}`>>,
  clock: Clock,
): Promise<PushSender | null> {
  const { APNS_URL: url, APNS_KEY: pem, APNS_KEY_ID: keyId } = settings;
  const { APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = settings;
  if (!url || !pem || !keyId || !teamId || !bundleId) return null;
  return new ApnsSender({ url, key: await importSigningKey(pem), keyId, teamId, bundleId }, clock);
}
