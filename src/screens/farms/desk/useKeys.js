/** React Native reports no keys outside a text field, so a tablet's table is worked by touch. */
const useKeys = () => {};

export default useKeys;
