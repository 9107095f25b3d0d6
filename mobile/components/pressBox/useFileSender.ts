import type { Sport } from "@chalkline/core/games/sports";
import { useEffect, useState } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { FileSender, INITIAL_STATUS, type SenderStatus } from "@/services/pressBox/fileSender";
import type { FileWatcher, WatchedFile } from "@/services/pressBox/types";
import { pressBoxApi } from "@/slices/pressBox";

export interface SenderOptions {
  watcher: FileWatcher;
  file: WatchedFile;
  feedKey: string;
  sport: Sport;
  isTest: boolean;
}

/** Sends each change of `file` while the component is mounted. A change of option starts afresh. */
export function useFileSender({
  watcher,
  file,
  feedKey,
  sport,
  isTest,
}: SenderOptions): SenderStatus {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState(INITIAL_STATUS);

  useEffect(() => {
    const { testPressBoxFile, postPressBoxFile } = pressBoxApi.endpoints;
    const endpoint = isTest ? testPressBoxFile : postPressBoxFile;
    let isCurrent = true;
    const sender = new FileSender(
      file,
      (bytes) => dispatch(endpoint.initiate({ feedKey, sport, bytes }, { track: false })).unwrap(),
      (newStatus) => isCurrent && setStatus(newStatus),
    );
    const stopTicker = watcher.startTicker(() => void sender.checkFile());
    return () => {
      isCurrent = false;
      stopTicker();
      setStatus(INITIAL_STATUS);
    };
  }, [dispatch, watcher, file, feedKey, sport, isTest]);

  return status;
}
