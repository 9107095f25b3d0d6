/** The admin menu's links, in the order shown. */
export const MENU_GROUPS = [
  {
    title: "Inbox",
    rows: [
      {
        route: "AdminClaims",
        icon: "shield-checkmark",
        accent: "green",
        label: "Claims",
        hint: "Approve athletes’ profiles",
      },
      {
        route: "AdminFeedback",
        icon: "chatbubbles",
        accent: "teal",
        label: "Feedback",
        hint: "Read what fans sent in",
      },
    ],
  },
  {
    title: "Stories",
    rows: [
      {
        route: "AdminNews",
        icon: "newspaper",
        accent: "blue",
        label: "News",
        hint: "Write and publish articles",
      },
      {
        route: "AdminRecaps",
        icon: "document-text",
        accent: "violet",
        label: "Recaps",
        hint: "Edit game stories",
      },
    ],
  },
  {
    title: "Season",
    rows: [
      {
        route: "AdminGames",
        icon: "baseball",
        accent: "red",
        label: "Games",
        hint: "Correct a score or a status",
      },
      {
        route: "AdminPoll",
        icon: "podium",
        accent: "violet",
        label: "Poll",
        hint: "Paste the week’s top 25",
      },
      {
        route: "AdminBracket",
        icon: "trophy",
        accent: "amber",
        label: "Bracket",
        hint: "Overrule sites, seeds and openers",
      },
    ],
  },
  {
    title: "Data",
    rows: [
      {
        route: "AdminFeeds",
        icon: "pulse",
        accent: "green",
        label: "Feed health",
        hint: "See when each source last reported",
      },
      {
        route: "AdminFeedKeys",
        icon: "key",
        accent: "teal",
        label: "Feed keys",
        hint: "Let a school connect its press box",
      },
      {
        route: "AdminDataCheck",
        icon: "git-compare",
        accent: "violet",
        label: "Data check",
        hint: "Compare records with the NCAA’s",
      },
      {
        route: "AdminTeamNames",
        icon: "pricetags",
        accent: "amber",
        label: "Team names",
        hint: "Map names that matched no team",
      },
      {
        route: "AdminPlayerMerge",
        icon: "git-merge",
        accent: "blue",
        label: "Players",
        hint: "Merge duplicate pages or fix a name",
      },
      {
        route: "AdminUpload",
        icon: "cloud-upload",
        accent: "slate",
        label: "Upload",
        hint: "Send a press-box file",
      },
    ],
  },
] as const;
