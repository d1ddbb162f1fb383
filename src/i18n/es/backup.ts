import type { backup as english } from "@/src/i18n/en/backup";

export const backup: typeof english = {
  title: "Copia de seguridad",
  lastBackup: "Última copia",
  lastBackupOn: "Última copia: %{date}",
  noBackup: "Aún no hay copia",
  upToDate: "No has añadido ni editado gastos o facturas desde entonces.",
  noRecords: "Aún no hay gastos ni facturas en este teléfono.",
  changedCount: {
    one: "%{count} registro solo existe en este teléfono.",
    other: "%{count} registros solo existen en este teléfono.",
  },
  reminder: "Toca hacer una copia",
  counts: {
    expenses: "Gastos",
    receipts: "Recibos",
    invoices: "Facturas",
    clients: "Clientes",
  },
  create: {
    action: "Hacer una copia ahora",
    fileName: "Copia de Plumslip %{date}",
    adviceTitle: "Guárdala fuera de este teléfono",
    advice:
      "La copia es un archivo ZIP con todos tus registros y recibos. No tiene contraseña, así que guárdala en un lugar privado.",
    progress: "Creando tu copia",
    failed: "No se pudo hacer la copia. Comprueba el espacio libre e inténtalo de nuevo.",
  },
  missingFiles: {
    one: "Faltaba %{count} archivo en el teléfono, así que la copia tiene su registro sin él.",
    other:
      "Faltaban %{count} archivos en el teléfono, así que la copia tiene sus registros sin ellos.",
  },
  restore: {
    action: "Restaurar una copia",
    help: "Verás qué contiene antes de reemplazar nada",
    checking: "Comprobando la copia",
    confirmTitle: "¿Restaurar la copia del %{date}?",
    current: "Ahora",
    incoming: "Copia",
    replaces:
      "La copia reemplaza todos los registros de este teléfono, con tus categorías y los datos de tu negocio. Se mantienen tu plan, el idioma y el bloqueo.",
    lostCount: {
      one: "Se perderá %{count} registro",
      other: "Se perderán %{count} registros",
    },
    lostHelp: "Este teléfono tiene gastos, facturas o cambios que no están en la copia.",
    confirm: "Reemplazar y restaurar",
    progress: "Restaurando tus registros",
    done: "Copia restaurada",
    failed:
      "No se pudo restaurar la copia y no ha cambiado nada. Comprueba el espacio libre e inténtalo de nuevo.",
  },
  refusal: {
    title: "No se ha restaurado ni cambiado nada",
    foreign:
      "Este archivo no es una copia de Plumslip. Elige el ZIP creado con «Hacer una copia ahora».",
    damaged: "Esta copia está incompleta o dañada. Vuelve a pasarla a este teléfono o elige otra.",
    newerVersion:
      "Esta copia se hizo con una versión más reciente de Plumslip. Actualiza la app e inténtalo de nuevo.",
    unsafePath:
      "Este ZIP contiene un archivo que apunta fuera de su carpeta y no es seguro abrirlo. Elige otra copia.",
    tooLarge:
      "Descomprimido, este ZIP supera el límite de %{gigabytes} GB en total o de %{megabytes} MB de registros.",
  },
  reset: {
    action: "Borrar los datos",
    help: "Borra todos los registros y recibos de este teléfono",
    title: "¿Borrar todos los datos?",
    backUpFirst: "Hacer antes una copia",
    confirm: "Borrar todo",
    done: "Datos borrados",
    continue: "Continuar",
    checkBackup: "Comprueba que guardaste el archivo fuera de la app.",
    message:
      "Se borrarán tus gastos, recibos, facturas, clientes, categorías y los datos de tu negocio, y las facturas volverán a numerarse desde 1. No se puede deshacer. Tu plan se mantiene.",
  },
  keepOpen: "Mantén Plumslip abierta hasta que termine.",
};
