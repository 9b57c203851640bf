import { FlatList } from 'react-native';

/** A virtualised list that draws few rows at a time, so that a slow phone keeps answering. */
const LongList = (props) => (
  <FlatList
    initialNumToRender={8}
    maxToRenderPerBatch={5}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

export default LongList;
