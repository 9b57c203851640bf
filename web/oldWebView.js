// What the map page uses and Chrome 51 lacks. The build puts this first, as it is: keep to ES2015.
Object.entries = Object.entries || ((object) => Object.keys(object).map((key) => [key, object[key]]));
Object.values = Object.values || ((object) => Object.keys(object).map((key) => object[key]));
Element.prototype.append = Element.prototype.append || function append(...nodes) {
  nodes.forEach((node) => this.appendChild(node));
};
