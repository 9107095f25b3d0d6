import { LIVE_ACTIVITY_NAME, type ActivityProps } from "@chalkline/core/games/liveActivity";
import type { Bases, Side } from "@chalkline/core/schemas/games";
import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  offset,
  padding,
  resizable,
} from "@expo/ui/swift-ui/modifiers";
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from "expo-widgets";

/**
 * Babel compiles a "widget" function to a string that the widget extension evaluates. It can use
 * only its arguments and @expo/ui, and no syntax that needs a Babel helper, such as spread.
 */
function GameActivity(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";
  const { colors, scorebug } = props;
  const isStale = scorebug.isLive && environment.isStale === true;
  const isLive = scorebug.isLive && !isStale;

  const buildTextModifiers = (size: number, color: string) => [
    font({ size, weight: size > 14 ? "heavy" : "bold" }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];

  const renderMark = (side: Side, size: number) => {
    const team = props[side];
    return (
      <ZStack
        modifiers={[
          frame({ width: size, height: size }),
          accessibilityElement(),
          accessibilityLabel(team.name),
        ]}
      >
        <Circle modifiers={[foregroundStyle(team.borderColor)]} />
        <Circle modifiers={[foregroundStyle(team.backgroundColor), padding({ all: 1.5 })]} />
        {team.logoUri ? (
          <Image uiImage={team.logoUri} modifiers={[resizable(), padding({ all: size * 0.11 })]} />
        ) : (
          <Text modifiers={buildTextModifiers(size * 0.27, team.textColor)}>{team.initials}</Text>
        )}
      </ZStack>
    );
  };

  const renderScore = (side: Side, size: number) => {
    const color = isStale || scorebug.losingSide === side ? colors.secondaryText : colors.text;
    return <Text modifiers={buildTextModifiers(size, color)}>{scorebug.scores[side]}</Text>;
  };

  const renderMarkAndScore = (side: Side, markSize: number, scoreSize: number) => (
    <HStack spacing={markSize / 4}>
      {side === "away" && renderMark(side, markSize)}
      {renderScore(side, scoreSize)}
      {side === "home" && renderMark(side, markSize)}
    </HStack>
  );

  const renderTeam = (side: Side) => (
    <VStack spacing={6} modifiers={[frame({ width: 68 })]}>
      {renderMark(side, 44)}
      <Text modifiers={buildTextModifiers(12, colors.text)}>{props[side].name}</Text>
    </VStack>
  );

  const renderBase = (isOccupied: boolean, x: number, y: number) => (
    <Image
      systemName={isOccupied ? "diamond.fill" : "diamond"}
      size={16}
      color={isOccupied ? colors.accent : colors.secondaryText}
      modifiers={[offset({ x, y })]}
    />
  );

  const renderBases = (bases: Bases, description: string) => (
    <ZStack
      modifiers={[
        frame({ width: 42, height: 30 }),
        accessibilityElement(),
        accessibilityLabel(description),
      ]}
    >
      {renderBase(bases[0], 11, 5.5)}
      {renderBase(bases[1], 0, -5.5)}
      {renderBase(bases[2], -11, 5.5)}
    </ZStack>
  );

  const renderOuts = (outs: number) => (
    <HStack spacing={3} modifiers={[accessibilityElement(), accessibilityLabel(outs + " out")]}>
      <Image systemName={outs > 0 ? "circle.fill" : "circle"} size={8} color={colors.text} />
      <Image systemName={outs > 1 ? "circle.fill" : "circle"} size={8} color={colors.text} />
    </HStack>
  );

  const captionModifiers = buildTextModifiers(11, colors.secondaryText);
  const pillModifiers = [
    padding({ horizontal: 9, vertical: 3 }),
    background(colors.live),
    clipShape("capsule"),
  ];

  const situation = (
    <VStack spacing={5}>
      <HStack modifiers={isLive ? pillModifiers : []}>
        <Text modifiers={buildTextModifiers(isLive ? 11 : 13, colors.text)}>{scorebug.status}</Text>
      </HStack>
      {isLive && scorebug.bases && renderBases(scorebug.bases.occupied, scorebug.bases.description)}
      {isLive && (
        <HStack spacing={8}>
          <Text modifiers={buildTextModifiers(13, colors.text)}>{scorebug.count}</Text>
          {scorebug.outs !== undefined && renderOuts(scorebug.outs)}
        </HStack>
      )}
      <Text modifiers={captionModifiers}>{scorebug.statusNote}</Text>
      {isStale && <Text modifiers={captionModifiers}>Last updated</Text>}
      {isStale && (
        <Text date={new Date(scorebug.updatedAt)} dateStyle="time" modifiers={captionModifiers} />
      )}
    </VStack>
  );

  return {
    banner: (
      <HStack
        spacing={4}
        modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.background)]}
      >
        {renderTeam("away")}
        {renderScore("away", 40)}
        <Spacer minLength={0} />
        {situation}
        <Spacer minLength={0} />
        {renderScore("home", 40)}
        {renderTeam("home")}
      </HStack>
    ),
    bannerSmall: (
      <VStack
        spacing={4}
        modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.background)]}
      >
        <HStack>
          {renderMarkAndScore("away", 28, 24)}
          <Spacer />
          {renderMarkAndScore("home", 28, 24)}
        </HStack>
        <Text modifiers={captionModifiers}>{isStale ? "Not up to date" : scorebug.status}</Text>
      </VStack>
    ),
    compactLeading: isStale ? renderMark("away", 22) : renderMarkAndScore("away", 22, 16),
    compactTrailing: isStale ? renderMark("home", 22) : renderMarkAndScore("home", 22, 16),
    minimal: isStale ? (
      <Image systemName="clock" size={16} color={colors.secondaryText} />
    ) : (
      <Text modifiers={buildTextModifiers(12, colors.text)}>
        {scorebug.scores.away}-{scorebug.scores.home}
      </Text>
    ),
    expandedLeading: renderMarkAndScore("away", 40, 34),
    expandedTrailing: renderMarkAndScore("home", 40, 34),
    expandedCenter: situation,
  };
}

export const gameActivity = createLiveActivity(LIVE_ACTIVITY_NAME, GameActivity);
