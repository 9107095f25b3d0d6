// A stand-in for expo-widgets, written from its Swift sources. `widgetKit` is the system's state.

export const widgetKit = { areActivitiesEnabled: true, activities: [], widgetProps: null };

/** The source text that Babel compiled each layout to, by name. */
export const layoutSources = {};

export const widgetsDirectory = "file:///group/ExpoWidgets/";

let activityCount = 0;

class FakeActivity {
  id = `activity-${++activityCount}`;
  pushToken = null;
  tokenListeners = [];
  /** Set once the activity has ended. */
  dismissalPolicy = null;

  constructor(props, url, staleDate) {
    this.url = url;
    this.update(props, staleDate);
  }

  getId() {
    return this.id;
  }

  async update(props, staleDate) {
    this.props = JSON.parse(JSON.stringify(props));
    this.staleDate = staleDate;
  }

  async end(dismissalPolicy, props = this.props) {
    this.dismissalPolicy = dismissalPolicy;
    await this.update(props);
  }

  async getPushToken() {
    return this.pushToken;
  }

  addPushTokenListener(listener) {
    this.tokenListeners.push(listener);
  }

  /** ActivityKit issues the token some time after the start, and may replace it. */
  issuePushToken(pushToken) {
    this.pushToken = pushToken;
    this.tokenListeners.forEach((listener) => listener({ activityId: this.id, pushToken }));
  }
}

export function after(date) {
  return { after: date };
}

export function createLiveActivity(name, layoutSource) {
  layoutSources[name] = layoutSource;
  return {
    start(props, url, staleDate) {
      if (!widgetKit.areActivitiesEnabled) {
        throw new Error("Live Activities are not supported on this device");
      }
      const activity = new FakeActivity(props, url, staleDate);
      widgetKit.activities.push(activity);
      return activity;
    },
    getInstances: () => widgetKit.activities.filter((activity) => !activity.dismissalPolicy),
  };
}

function assertPropertyList(value) {
  if (value == null) throw new Error("UserDefaults cannot store null or undefined");
  if (typeof value === "object") Object.values(value).forEach(assertPropertyList);
}

export function createWidget(name, layoutSource) {
  layoutSources[name] = layoutSource;
  return {
    updateSnapshot(props) {
      assertPropertyList(props);
      widgetKit.widgetProps = props;
    },
  };
}
