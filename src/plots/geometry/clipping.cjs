// CommonJS, because only `require` loads on demand without making its callers wait. Few plots need these.

exports.intersection = (...shapes) => require('polyclip-ts').intersection(...shapes);

exports.difference = (...shapes) => require('polyclip-ts').difference(...shapes);
