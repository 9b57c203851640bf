export default {
  codes: {},
  messages: {},
};
