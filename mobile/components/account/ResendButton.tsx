import { CODE_RESEND_WAIT_SECONDS } from "@chalkline/core/accounts/accountRules";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE } from "@/constants/layout";

/** Counts down from mount by the clock, because timers stop while the user is in their mail app. */
function useCountdown(totalSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);
  useEffect(() => {
    const endTime = Date.now() + totalSeconds * 1000;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000)));
    }, 250);
    return () => clearInterval(timer);
  }, [totalSeconds]);
  return remainingSeconds;
}

/** Shows the resend wait, then a button. Give it a new `key` to restart the wait. */
export function ResendButton(props: { isLoading: boolean; onPress: () => void }) {
  const remainingSeconds = useCountdown(CODE_RESEND_WAIT_SECONDS);
  if (remainingSeconds === 0) {
    return <Button {...props} label="Send a new code" icon="refresh" variant="secondary" />;
  }
  return (
    <View style={styles.countdown}>
      <Text role="timer" variant="small" color="secondary">
        {`Send a new code in 0:${String(remainingSeconds).padStart(2, "0")}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
