// CommonJS, because only `require` loads on demand without making its callers wait. GeoJSON needs neither.

exports.parse = (...given) => require('papaparse').parse(...given);

exports.unparse = (...given) => require('papaparse').unparse(...given);
