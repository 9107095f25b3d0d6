import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  ImageWidget,
  type ImageWidgetSource,
  TextWidget,
} from "react-native-android-widget";

import type { WidgetContent, WidgetGame, WidgetTeam } from "@/widgets/widgetContent";
import type { WidgetLayout, WidgetPalette } from "@/widgets/widgetLayout";

// The library calls these components as plain functions: no hooks, fragments or null results.

interface Appearance {
  layout: WidgetLayout;
  colors: WidgetPalette;
}

const ROW: FlexWidgetStyle = { width: "match_parent", flexDirection: "row", alignItems: "center" };
const CENTERED: FlexWidgetStyle = { alignItems: "center", justifyContent: "center" };

function Label({ text, size, color }: { text: string; size: number; color: string }) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, fontWeight: size > 15 ? "800" : "700", color: color as HexColor }}
    />
  );
}

function Mark({ team, size }: { team: WidgetTeam; size: number }) {
  const style: FlexWidgetStyle = {
    ...CENTERED,
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 1,
    borderColor: team.borderColor as HexColor,
    backgroundColor: team.backgroundColor as HexColor,
  };
  // The library's type omits the file: URIs that its native code reads.
  const logo = team.logoUri as ImageWidgetSource | undefined;
  return (
    <FlexWidget style={style}>
      {logo ? (
        <ImageWidget image={logo} imageWidth={size * 0.78} imageHeight={size * 0.78} />
      ) : (
        <Label text={team.initials} size={size * 0.27} color={team.textColor} />
      )}
    </FlexWidget>
  );
}

function TeamRow({ team, layout, colors }: Appearance & { team: WidgetTeam }) {
  const color = team.hasLost ? colors.secondaryText : colors.text;
  return (
    <FlexWidget style={ROW}>
      <Mark team={team} size={layout.markSize} />
      <FlexWidget style={{ flex: 1, width: 0, marginLeft: layout.markSize / 4 }}>
        <Label text={team[layout.nameField]} size={layout.nameSize} color={color} />
      </FlexWidget>
      <Label text={team.score} size={layout.scoreSize} color={color} />
    </FlexWidget>
  );
}

function Status({ game, layout, colors }: Appearance & { game: WidgetGame }) {
  const style: FlexWidgetStyle = layout.isNarrow
    ? { ...ROW, justifyContent: "space-between" }
    : { ...CENTERED, width: layout.statusWidth, marginLeft: 6 };
  const pillStyle = {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: colors.live as HexColor,
  };
  return (
    <FlexWidget style={style}>
      <FlexWidget style={game.isLive ? pillStyle : undefined}>
        <Label text={game.status} size={10} color={game.isLive ? colors.onLive : colors.text} />
      </FlexWidget>
      {game.caption && <Label text={game.caption} size={10} color={colors.secondaryText} />}
    </FlexWidget>
  );
}

function GameTile({ game, ...appearance }: Appearance & { game: WidgetGame }) {
  const { layout, colors } = appearance;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: game.url }}
      accessibilityLabel={game.description}
      style={{
        ...ROW,
        flex: 1,
        width: 0,
        height: "match_parent",
        paddingHorizontal: 7,
        borderRadius: 12,
        backgroundColor: colors.tile as HexColor,
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0, flexGap: layout.markSize / 6 }}>
        {layout.isNarrow && <Status game={game} {...appearance} />}
        {game.teams.map((team) => (
          <TeamRow key={team.name} team={team} {...appearance} />
        ))}
      </FlexWidget>
      {!layout.isNarrow && <Status game={game} {...appearance} />}
    </FlexWidget>
  );
}

export function AndroidScoresWidget({
  content,
  ...appearance
}: Appearance & { content: WidgetContent }) {
  const { layout, colors } = appearance;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`Chalkline. ${content.games.length > 0 ? content.updateLabel : content.emptyMessage}`}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: 10,
        flexGap: 5,
        borderRadius: 22,
        backgroundColor: colors.background as HexColor,
      }}
    >
      <FlexWidget style={{ ...ROW, justifyContent: "center", paddingHorizontal: 6 }}>
        {!layout.isNarrow && (
          <FlexWidget style={{ flex: 1 }}>
            <Label text="Chalkline" size={12} color={colors.brand} />
          </FlexWidget>
        )}
        <Label text={content.updateLabel} size={10} color={colors.secondaryText} />
      </FlexWidget>
      {content.games.length > 0 ? (
        layout.rows.map((games, index) => (
          <FlexWidget key={index} style={{ ...ROW, flex: 1, height: 0, flexGap: 5 }}>
            {games.map((game) => (
              <GameTile key={game.url} game={game} {...appearance} />
            ))}
          </FlexWidget>
        ))
      ) : (
        <FlexWidget style={{ ...ROW, ...CENTERED, flex: 1 }}>
          <Label text={content.emptyMessage} size={13} color={colors.text} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
