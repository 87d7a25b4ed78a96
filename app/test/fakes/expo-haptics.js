const actual = jest.requireActual("expo-haptics");

const taking = (kinds) =>
  jest.fn(async (kind) => {
    const isKnown = kind === undefined || Object.values(kinds).includes(kind);
    if (!isKnown) throw new Error(`'${kind}' is not a kind of feedback`);
  });

module.exports = {
  ...actual,
  impactAsync: taking(actual.ImpactFeedbackStyle),
  notificationAsync: taking(actual.NotificationFeedbackType),
  selectionAsync: jest.fn(async () => {}),
};
