import { Circle, HStack, Image, Link, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";

import widgetConfig from "@/config/widget.json";
import type { WidgetContent, WidgetGame, WidgetTeam } from "@/widgets/widgetContent";
import type { WidgetLayout, WidgetPalette } from "@/widgets/widgetLayout";

/** WidgetKit renders its placeholder with no props. */
export interface IosWidgetProps {
  content?: WidgetContent;
  layouts?: Partial<Record<WidgetEnvironment["widgetFamily"], WidgetLayout>>;
  palettes?: Record<"light" | "dark", WidgetPalette>;
}

/** A "widget" function can use only its arguments and @expo/ui: see GameActivity.tsx. */
function IosScoresWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  "widget";
  const { content, layouts, palettes } = props;
  const layout = layouts && layouts[environment.widgetFamily];
  if (!content || !layout || !palettes) {
    return (
      <VStack modifiers={[containerBackground("clear", "widget")]}>
        <Text modifiers={[font({ size: 15, weight: "heavy" })]}>Chalkline</Text>
      </VStack>
    );
  }

  const colors = palettes[environment.colorScheme === "dark" ? "dark" : "light"];
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity });
  // A tinted home screen draws every opaque fill in the colour of the text on it.
  const isFullColor = environment.widgetRenderingMode === "fullColor";
  const getFillColor = (color: string) => (isFullColor ? color : color + "26");

  const renderText = (text: string | undefined, size: number, color: string) => (
    <Text
      modifiers={[
        font({ size, weight: size > 15 ? "heavy" : "bold" }),
        monospacedDigit(),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  const renderMark = (team: WidgetTeam) => (
    <ZStack modifiers={[frame({ width: layout.markSize, height: layout.markSize })]}>
      <Circle modifiers={[foregroundStyle(getFillColor(team.borderColor))]} />
      <Circle
        modifiers={[foregroundStyle(getFillColor(team.backgroundColor)), padding({ all: 1.5 })]}
      />
      {team.logoUri ? (
        <Image
          uiImage={team.logoUri}
          modifiers={[
            resizable(),
            widgetAccentedRenderingMode("fullColor"),
            padding({ all: layout.markSize * 0.11 }),
          ]}
        />
      ) : (
        renderText(team.initials, layout.markSize * 0.27, team.textColor)
      )}
    </ZStack>
  );

  const renderTeam = (team: WidgetTeam) => {
    const color = team.hasLost ? colors.secondaryText : colors.text;
    return (
      <HStack key={team.name} spacing={layout.markSize / 4}>
        {renderMark(team)}
        {renderText(team[layout.nameField], layout.nameSize, color)}
        <Spacer minLength={0} />
        {renderText(team.score, layout.scoreSize, color)}
      </HStack>
    );
  };

  const renderStatus = (game: WidgetGame) =>
    game.isLive ? (
      <HStack
        modifiers={[
          padding({ horizontal: 5, vertical: 2 }),
          background(getFillColor(colors.live)),
          clipShape("capsule"),
        ]}
      >
        {renderText(game.status, 10, colors.onLive)}
      </HStack>
    ) : (
      renderText(game.status, 10, colors.text)
    );

  const renderGame = (game: WidgetGame) => (
    <Link key={game.url} destination={game.url}>
      <HStack
        spacing={6}
        modifiers={[
          padding({ horizontal: 7 }),
          fillFrame,
          background(getFillColor(colors.tile)),
          clipShape("roundedRectangle", 12),
          accessibilityElement(),
          accessibilityLabel(game.description),
        ]}
      >
        <VStack spacing={layout.markSize / 6}>
          {layout.isNarrow && (
            <HStack>
              {renderStatus(game)}
              <Spacer minLength={0} />
              {renderText(game.caption, 10, colors.secondaryText)}
            </HStack>
          )}
          {game.teams.map(renderTeam)}
        </VStack>
        {!layout.isNarrow && (
          <VStack spacing={3} modifiers={[frame({ width: layout.statusWidth })]}>
            {renderStatus(game)}
            {renderText(game.caption, 10, colors.secondaryText)}
          </VStack>
        )}
      </HStack>
    </Link>
  );

  const firstGame = content.games[0];
  const rootModifiers = [
    padding({ all: 10 }),
    fillFrame,
    // iOS 16 ignores containerBackground.
    background(isFullColor ? colors.background : "clear"),
    containerBackground(colors.background, "widget"),
  ];
  // Before iOS 17, a small widget ignores Link.
  if (layout.isNarrow && firstGame) rootModifiers.push(widgetURL(firstGame.url));

  return (
    <VStack spacing={5} modifiers={rootModifiers}>
      <HStack spacing={4} modifiers={[padding({ horizontal: 6 })]}>
        {!layout.isNarrow && renderText("Chalkline", 12, colors.brand)}
        {!layout.isNarrow && <Spacer />}
        {renderText(content.updateLabel, 10, colors.secondaryText)}
      </HStack>
      {firstGame ? (
        layout.rows.map((games, index) => (
          <HStack key={index} spacing={5} modifiers={[fillFrame]}>
            {games.length > 0 ? games.map(renderGame) : <Spacer />}
          </HStack>
        ))
      ) : (
        <VStack spacing={8} modifiers={[fillFrame]}>
          <Image systemName="baseball" size={28} color={colors.brand} />
          {renderText(content.emptyMessage, 13, colors.text)}
        </VStack>
      )}
    </VStack>
  );
}

export const iosScoresWidget = createWidget(widgetConfig.name, IosScoresWidget);
