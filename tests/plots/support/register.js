import { editedFarm } from '../../../src/models/record';
import { reviseFarm } from '../../../src/plots/checks/revise';
import { isStored } from '../../../src/plots/formats/import/previewImport';
import { exportOf, previewOf } from './files';

let clock = Date.UTC(2026, 2, 5);
const later = () => {
  clock += 1000;
  return new Date(clock).toISOString();
};

/** A site on one device, without the store. */
export class Register {
  constructor(siteId, farms = []) {
    this.site = { id: siteId, name: siteId, country: null };
    this.farms = [];
    farms.forEach((farm) => this.save(farm));
  }

  save(fields) {
    const at = this.farms.findIndex(({ id }) => id === fields.id);
    const farm = editedFarm({ ...fields, siteId: this.site.id }, this.farms[at], later());
    this.farms[at === -1 ? this.farms.length : at] = farm;
    return farm;
  }

  edit(index, changes) {
    this.save(reviseFarm(this.farms[index], changes).farm);
  }

  preview(text, choices, world) {
    const here = { siteId: this.site.id, sites: [this.site], offersMends: true };
    return previewOf(text, { keepColumns: true, ...choices }, this.farms, { ...here, ...world });
  }

  import(text, choices) {
    const preview = this.preview(text, choices);
    preview.rows.filter(isStored).forEach(({ farm, status }) => {
      const saved = this.save(farm);
      if (status === 'update') saved.importedAt = saved.updatedAt;
    });
    return preview;
  }

  export(format = 'csv', options = {}) {
    return exportOf(format, this.farms, { sites: [this.site], ...options }).files[0].text;
  }
}

export const statusesOf = ({ rows }) => rows.map(({ status }) => status);
