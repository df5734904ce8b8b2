import { escapeText, renderFields, type XmlFields } from '../core/xml';
import {
  getExportAin,
  getUnixSec,
  hasFunction,
  isApiLocked,
  type FakeSmartDevice,
} from './devices';

const FIRST_DEVICE_ID = 16;
const UNIT_ID_OFFSET = 2000;
const ON_OFF_MASK = 32768;
const LOW_BATTERY_PERCENT = 10;
const COMFORT_CODE = 42;
const ECO_CODE = 34;

// FRITZ!OS 8 lists such an entry on some routers.
const EMPTY_ENTRY =
  '<device identifier="" id="20000" functionbitmask="0" fwversion="" manufacturer="0x0000" productname=""><present>0</present><txbusy>0</txbusy><name></name></device>';

/** A disconnected device keeps its elements, but they are empty. */
function renderSection(device: FakeSmartDevice, name: string, fields: XmlFields, suffix = '') {
  const xml = renderFields(fields);
  return `<${name}>${device.isDisconnected ? xml.replace(/>[^<]+</g, '><') : xml}${suffix}</${name}>`;
}

function renderBattery({ batteryPercent }: FakeSmartDevice): string {
  return batteryPercent === undefined
    ? ''
    : renderFields({ battery: batteryPercent, batterylow: batteryPercent <= LOW_BATTERY_PERCENT });
}

/** The schedule selects the comfort temperature from 6:00 to 22:00. */
function renderNextChange(device: FakeSmartDevice): string {
  const hour = new Date().getHours();
  const nextHour = [6, 22].find(candidate => candidate > hour) ?? 30;
  const fields = device.isDisconnected
    ? { endperiod: 0, tchange: 255 }
    : {
        endperiod: new Date().setHours(nextHour, 0, 0, 0) / 1000,
        tchange: nextHour === 22 ? ECO_CODE : COMFORT_CODE,
      };
  return `<nextchange>${renderFields(fields)}</nextchange>`;
}

function renderThermostat(device: FakeSmartDevice, osVersion: number): string {
  const getActiveEndSec = (endSec = 0) => (endSec > getUnixSec() ? endSec : 0);
  const windowOpenEndSec = getActiveEndSec(device.windowOpenEndSec);
  const boostEndSec = getActiveEndSec(device.boostEndSec);
  const hasMixedTargets = device.members?.some(member => member.targetCode !== device.targetCode);
  const fields = {
    tist: device.decicelsius === undefined ? '' : Math.round(device.decicelsius / 5),
    tsoll: hasMixedTargets ? '' : device.targetCode,
    absenk: ECO_CODE,
    komfort: COMFORT_CODE,
    lock: isApiLocked(device),
    devicelock: 0,
    errorcode: device.errorCode ?? 0,
    windowopenactiv: windowOpenEndSec > 0,
    ...(osVersion >= 7.2 && {
      windowopenactiveendtime: windowOpenEndSec,
      boostactive: boostEndSec > 0,
      boostactiveendtime: boostEndSec,
    }),
    summeractive: device.isSummerActive ?? false,
    holidayactive: device.isHolidayActive ?? false,
  };
  return renderSection(device, 'hkr', fields, renderBattery(device) + renderNextChange(device));
}

function renderFunctions(device: FakeSmartDevice, osVersion: number): string {
  const { isOn, travel, humidityPercent, alertState } = device;
  const percent = travel && Date.now() < travel.endsAt ? travel.fromPercent : device.levelPercent;
  const sections: Record<string, XmlFields | false> = {
    switch: hasFunction(device, 'relay') && {
      state: isOn ?? '',
      mode: 'manuell',
      lock: device.isLocked ?? false,
      devicelock: 0,
    },
    simpleonoff: hasFunction(device, 'onOff') && osVersion >= 7.2 && { state: isOn ?? '' },
    powermeter: hasFunction(device, 'energy') && {
      voltage: hasFunction(device, 'relay') ? 230_100 : '',
      power: isOn === false ? 0 : (device.loadMilliwatts ?? ''),
      energy: device.energyWh ?? '',
    },
    temperature: hasFunction(device, 'temperature') && {
      celsius: device.decicelsius ?? '',
      offset: 0,
    },
    humidity: humidityPercent !== undefined && { rel_humidity: humidityPercent },
    blind: hasFunction(device, 'blind') && { endpositionsset: 1, mode: 'manuell' },
    levelcontrol: hasFunction(device, 'level') && {
      level: percent === undefined ? '' : Math.round(percent * 2.55),
      levelpercentage: percent ?? '',
    },
    alert: alertState !== undefined && { state: alertState },
  };
  const thermostat = hasFunction(device, 'thermostat') ? renderThermostat(device, osVersion) : '';
  return (
    Object.entries(sections)
      .map(([name, fields]) => (fields ? renderSection(device, name, fields) : ''))
      .join('') + thermostat
  );
}

function renderEntry(device: FakeSmartDevice, id: number, content: string, osVersion: number) {
  const { ain, name, product } = device;
  const tagName = device.members ? 'group' : 'device';
  const functionMask =
    osVersion >= 7.2 ? product.functionMask : product.functionMask & ~ON_OFF_MASK;
  const attributes = `identifier="${ain}" id="${id}" functionbitmask="${functionMask}" fwversion="05.08" manufacturer="AVM" productname="${escapeText(product.name)}"`;
  const txbusy = osVersion >= 7.2 ? (device.isBusy ?? false) : undefined;
  const fields = renderFields({ present: !device.isDisconnected, txbusy, name });
  return `<${tagName} ${attributes}>${fields}${content}</${tagName}>`;
}

/** The parent has the user's name and the battery. Its units keep their default names. */
function renderParentAndUnits(device: FakeSmartDevice, id: number, osVersion: number): string {
  const { product } = device;
  const parent = {
    ...device,
    ain: device.ain.slice(0, -2),
    product: { ...product, functionMask: device.ain.startsWith('Z') ? 524289 : 1 },
  };
  const unit = { ...device, name: `${product.name} #${id}` };
  const exportAin = getExportAin(device);
  const units = exportAin
    ? [unit, { ...unit, ain: exportAin, energyWh: device.exportedWh }]
    : [unit];
  const unitInfo = renderFields({
    etsideviceid: id,
    unittype: product.unit?.type,
    interfaces: product.unit?.interfaces,
  });
  const unitEntries = units.map((entry, index) => {
    const content = `${renderFunctions(entry, osVersion)}<etsiunitinfo>${unitInfo}</etsiunitinfo>`;
    return renderEntry(entry, id + UNIT_ID_OFFSET * (index + 1), content, osVersion);
  });
  return renderEntry(parent, id, renderBattery(device), osVersion) + unitEntries.join('');
}

export function renderDeviceList(devices: FakeSmartDevice[], osVersion: number): string {
  const getId = (device: FakeSmartDevice) => FIRST_DEVICE_ID + devices.indexOf(device);
  const entries = devices.map(device => {
    if (device.product.unit) {
      return renderParentAndUnits(device, getId(device), osVersion);
    }
    const members = device.members?.map(getId).join();
    const content = [
      osVersion >= 7.2 ? renderBattery(device) : '',
      renderFunctions(device, osVersion),
      members ? renderSection(device, 'groupinfo', { masterdeviceid: 0, members }) : '',
    ];
    return renderEntry(device, getId(device), content.join(''), osVersion);
  });
  return `<devicelist version="1">${osVersion >= 8 ? EMPTY_ENTRY : ''}${entries.join('')}</devicelist>`;
}
