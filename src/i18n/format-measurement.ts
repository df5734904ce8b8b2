// A no-break space keeps each number on one line with its unit.

function formatQuantity(language: string, value: number, fractionDigits: number, unit: string) {
  return `${value.toLocaleString(language, { maximumFractionDigits: fractionDigits })}\u00a0${unit}`;
}

export function formatCelsius(language: string, celsius: number): string {
  return formatQuantity(language, celsius, 1, '°C');
}

export function formatPercent(language: string, percent: number): string {
  return formatQuantity(language, percent, 0, '%');
}

export function formatPower(language: string, watts: number): string {
  return Math.abs(watts) < 1000
    ? formatQuantity(language, watts, Math.abs(watts) < 100 ? 1 : 0, 'W')
    : formatQuantity(language, watts / 1000, 2, 'kW');
}

export function formatEnergy(language: string, wattHours: number): string {
  return wattHours < 1000
    ? formatQuantity(language, wattHours, 0, 'Wh')
    : formatQuantity(language, wattHours / 1000, 1, 'kWh');
}

export function formatEuros(language: string, euros: number, maximumFractionDigits = 2): string {
  return euros.toLocaleString(language, {
    style: 'currency',
    currency: 'EUR',
    maximumFractionDigits,
  });
}

/** Suppliers quote their prices in hundredths of a cent. */
export function formatTariff(language: string, eurosPerKwh: number): string {
  return `${formatEuros(language, eurosPerKwh, 4)}\u00a0/\u00a0kWh`;
}
