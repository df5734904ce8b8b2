const AGENT_UNREACHABLE_HINT =
  'Prüfe, ob der Computer an ist, der Agent läuft und die Firewall ihn zulässt. Unterwegs brauchst du ein VPN.';
const UNSAVED_WORK_WARNING =
  'Offene Programme werden beendet. Ungespeicherte Arbeit kann verloren gehen.';

export const computers = {
  title: 'Computer',
  computer: 'Computer',
  addComputer: 'Computer hinzufügen',
  addHint: 'Von hier aus wecken, sperren oder ausschalten',
  editComputer: 'Computer bearbeiten',
  state: {
    online: 'Online',
    waking: 'Wacht auf\u00A0…',
    wakeTimedOut: 'Nicht wach',
    offline: 'Standby oder aus',
    unknown: 'Unbekannt',
  },
  picker: {
    manual: 'Daten selbst eingeben',
    manualHint: 'Für einen Computer, der hier fehlt',
    search: 'Name oder Adresse',
    computers: 'Computer in deinem Heimnetz',
    otherDevices: 'Weitere Geräte',
    empty: 'Schalte den Computer ein und aktualisiere die Liste, oder gib seine Daten selbst ein.',
  },
  form: {
    mac: 'MAC-Adresse',
    macHint: 'Über diese Adresse weckt der Router den Computer. Nimm die des Kabelanschlusses.',
    remoteControl: 'Fernsteuerung',
    ip: 'IP-Adresse',
    ipHint: 'Optional, wenn du den Computer nur wecken willst.',
    agentPort: 'Port des Agenten',
  },
  validation: {
    mac: 'Gib 12 Zeichen aus 0–9 und A–F ein, etwa 3C:7C:3F:1A:2B:4D.',
    ip: 'Gib eine IP-Adresse wie 192.168.178.30 oder den Netzwerknamen des Computers ein.',
    pairingCode: 'Gib alle 20 Buchstaben und Ziffern ein, wie der Agent sie zeigt.',
    commandLine: 'Gib einen Befehl ein.',
    singleLine: 'Gib den Befehl in einer Zeile ein. Verbinde mehrere mit &&.',
  },
  delete: {
    computer: {
      action: 'Computer löschen',
      message:
        'Kopplung und Befehle werden von diesem Handy entfernt. Am Computer ändert sich nichts.',
    },
    command: { action: 'Befehl löschen', message: 'Der Befehl wird von diesem Handy entfernt.' },
  },
  wake: {
    action: 'Wecken',
    actionFor: '{{name}} wecken',
    sent: 'Wecksignal an {{name}} gesendet',
    online: '{{name}} ist online',
    timedOut: {
      title: 'Nach zwei Minuten noch nicht online',
      message:
        'Schließe den Computer per Kabel an und schalte „Wake on LAN“ im BIOS und in seinen Netzwerkeinstellungen ein.',
    },
  },
  agent: {
    connecting: 'Verbinde mit dem Agenten\u00A0…',
    asleep: 'Die anderen Aktionen stehen bereit, sobald der Computer wach ist.',
    setup: {
      title: 'Fernsteuerung einrichten',
      message: 'Wecken geht schon. Für die anderen Aktionen kopple den Boxline-Agenten.',
      needsAddress: 'Wecken geht schon. Für die anderen Aktionen trage zuerst die IP-Adresse ein.',
    },
    unreachable: { title: 'Agent nicht erreichbar', message: AGENT_UNREACHABLE_HINT },
    otherAddress: {
      title: '{{ip}} verwenden',
      message: 'Der Router führt den Computer unter dieser Adresse.',
    },
    secretRejected: {
      title: 'Kopplungscode abgelehnt',
      message: 'Der Agent hat einen neuen Code. Gib ihn ein, um den Computer wieder zu steuern.',
      action: 'Koppeln',
    },
    certificateChanged: {
      title: 'Fingerabdruck geändert',
      message:
        'Der Agent wurde neu eingerichtet, oder ein anderes Gerät antwortet. Es wird nichts gesendet.',
      action: 'Prüfen',
    },
  },
  pairing: {
    title: 'Agenten koppeln',
    startStep: 'Kopiere den Boxline-Agenten auf {{name}} und starte ihn mit Node.js:',
    compareStep: 'Prüfe, ob er den Fingerabdruck unten zeigt. Kopple sonst nicht.',
    codeStep: 'Gib seinen Kopplungscode ein.',
    searching: 'Suche den Agenten unter {{ip}}, Port {{port}}\u00A0…',
    fingerprint: 'Fingerabdruck',
    code: 'Kopplungscode',
    codeHint: 'Der Agent zeigt den Code beim ersten Start. So siehst du ihn erneut:',
    action: 'Vertrauen und koppeln',
    paired: 'Mit {{name}} gekoppelt',
  },
  actions: {
    title: 'Aktionen',
    pending: 'Warte auf {{name}}\u00A0…',
    unsupported: 'Auf diesem Computer nicht möglich: {{actions}}',
    screenshot: { label: 'Screenshot' },
    lock: { label: 'Sperren', done: '{{name}} wird gesperrt' },
    logOff: {
      label: 'Abmelden',
      question: 'Von {{name}} abmelden?',
      warning:
        'Ungespeicherte Arbeit kann verloren gehen. Der Agent stoppt, bis du dich am Computer wieder anmeldest.',
      confirm: 'Jetzt abmelden',
      done: '{{name}} meldet dich ab',
    },
    sleep: {
      label: 'Standby',
      question: '{{name}} in Standby versetzen?',
      warning: 'Programme bleiben offen. Downloads und Anrufe werden unterbrochen.',
      confirm: 'In Standby versetzen',
      done: '{{name}} geht in Standby',
    },
    hibernate: {
      label: 'Ruhezustand',
      question: '{{name}} in den Ruhezustand versetzen?',
      warning: 'Der Computer sichert seine offenen Programme und schaltet sich aus.',
      confirm: 'In den Ruhezustand versetzen',
      done: '{{name}} geht in den Ruhezustand',
    },
    restart: {
      label: 'Neustart',
      question: '{{name}} neu starten?',
      warning: UNSAVED_WORK_WARNING,
      confirm: 'Jetzt neu starten',
      done: '{{name}} startet neu',
    },
    shutDown: {
      label: 'Ausschalten',
      question: '{{name}} ausschalten?',
      warning: UNSAVED_WORK_WARNING,
      confirm: 'Jetzt ausschalten',
      done: '{{name}} wird ausgeschaltet',
    },
  },
  screenshot: {
    capturing: 'Screenshot wird aufgenommen\u00A0…',
    failed: 'Kein Screenshot',
    image: 'Bildschirm von {{name}}',
    retake: 'Neuen Screenshot aufnehmen',
  },
  commands: {
    title: 'Deine Befehle',
    add: 'Befehl hinzufügen',
    addHint: 'Starte ein Backup oder ein anderes Programm',
    edit: 'Befehl bearbeiten',
    commandLine: 'Befehl',
    commandLineHint:
      'Wie in der Eingabeaufforderung oder im Terminal des Computers. Er darf 60 Sekunden laufen.',
    needsConfirmation: 'Vor dem Ausführen fragen',
    disabled: {
      title: 'Befehle sind ausgeschaltet',
      message: 'Zum Einschalten starte den Agenten auf dem Computer mit dieser Option:',
    },
    run: 'Ausführen',
    runNamed: '{{name}} ausführen',
    question: '„{{name}}“ auf {{computer}} ausführen?',
    confirm: 'Jetzt ausführen',
    notRun: {
      title: 'Noch kein Ergebnis',
      message: 'Führe den Befehl aus, um hier seine Ausgabe zu sehen.',
    },
    outcome: {
      running: 'Läuft\u00A0…',
      succeeded: 'Fertig',
      failed: 'Fehlgeschlagen',
      timedOut: 'Abgebrochen',
      noResult: 'Kein Ergebnis',
    },
    exitCode: 'Exit-Code {{exitCode}}',
    timeLimit: 'Der Befehl hat länger als 60 Sekunden gedauert.',
    killed: 'Der Befehl wurde auf dem Computer beendet.',
    output: 'Ausgabe',
    noOutput: 'Der Befehl hat nichts ausgegeben.',
    truncated: 'Nur das erste Megabyte der Ausgabe wird angezeigt.',
  },
};

export const computersErrors = {
  agentActionFailed: 'Der Computer konnte das nicht ausführen. Er meldet: „{{reason}}“',
  agentActionUnsupported: 'Dieser Computer unterstützt diese Aktion nicht.',
  agentCertificateChanged:
    'Der Fingerabdruck des Agenten hat sich geändert, daher wurde nichts gesendet. Prüfe ihn auf der Seite des Computers.',
  agentCommandsDisabled:
    'Befehle sind ausgeschaltet. Starte den Agenten auf dem Computer mit der Option --allow-commands.',
  agentNotPaired: 'Kopple zuerst den Agenten auf diesem Computer.',
  agentOutcomeUnknown:
    'Der Computer hat das nicht bestätigt. Prüfe, ob es ausgeführt wurde, bevor du es erneut versuchst.',
  agentRateLimited:
    'Der Agent sperrt dieses Handy nach zu vielen falschen Codes. Warte eine Minute.',
  agentSecretRejected:
    'Der Agent hat den Kopplungscode abgelehnt. Vergleiche ihn mit dem angezeigten Code.',
  agentUnexpectedReply:
    'Boxline versteht die Antwort des Computers nicht. Prüfe die IP-Adresse und den Port des Agenten.',
  agentUnreachable: `Agent nicht erreichbar. ${AGENT_UNREACHABLE_HINT}`,
  duplicateComputer: 'Diese MAC-Adresse hast du schon als „{{name}}“ hinzugefügt.',
};
