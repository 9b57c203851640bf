/** The JSON of `fields`, and of `lists` whose items are JSON already: stored bodies go out unparsed. */
export const replyText = (fields, lists) => `{${[
  ...Object.entries(lists).map(([name, list]) => (
    `"${name}":${Array.isArray(list) ? `[${list.join(',')}]` : replyText({}, list)}`
  )),
  ...Object.entries(fields).map(([name, value]) => `"${name}":${JSON.stringify(value)}`),
].join(',')}}`;
