import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colours } from "../../constants/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const KINDS = {
  primary: { box: "bg-pine", tone: "paper" },
  gradient: { box: "overflow-hidden bg-pine", tone: "paper" },
  secondary: { box: "border border-hairline bg-paper", tone: "ink" },
  danger: { box: "bg-danger", tone: "paper" },
  plain: { box: "", tone: "pine" },
};

const Button = ({
  label,
  icon,
  kind = "primary",
  isSmall,
  isBusy,
  disabled,
  className = "",
  ...props
}) => {
  const { box, tone } = KINDS[kind];
  const size = isSmall ? "min-h-11 px-4" : "min-h-[52px] px-6";
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={Boolean(disabled || isBusy)}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${size} ${box} ${disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    >
      {kind === "gradient" && (
        <LinearGradient
          colors={[colours.available, colours.pine]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colours[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={isSmall ? "label" : "strong"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
};

export default Button;
