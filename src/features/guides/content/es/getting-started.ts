import type { Guide } from '../../guide';

export const gettingStarted: Guide = {
  title: 'Primeros pasos',
  summary: 'Papeles, equipo y tu primera semana',
  actionLabel: 'Agregar un ingreso',
  body: `
## Prepara tus papeles
El alta es más rápida cuando las fotos son nítidas y tu nombre coincide en todos los documentos.
Antes de registrarte, reúne:

- La licencia vigente, del tipo que tu ciudad pida para trabajar
- Los papeles del vehículo y su revisión, si te la exigen
- Un seguro que cubra reparto o pasajeros. Muchas pólizas particulares no lo hacen, así que pide
  la respuesta por escrito
- Tu identificación fiscal y una cuenta a tu nombre

Todo eso vence. Guarda las fechas como recordatorios en Vehículo, porque una plataforma puede
bloquearte el mismo día que caduca un documento.

## Compra solo lo necesario
Empieza con un soporte firme para el teléfono, un cargador y una botella de agua. Para repartir,
suma una mochila térmica y un impermeable. En moto o bici, el casco certificado, los guantes y
algo reflejante van antes que todo.

No financies un vehículo para un trabajo que aún no probaste. Usa el que tienes, o alquila por
poco tiempo, hasta que un mes de registros te muestre cuánto queda.

## Elige dos plataformas
Pregunta a otros conductores qué aplicaciones se mueven más en tu zona. Aprende una primero y deja
la otra para las horas flojas. Compara qué muestra cada una antes de aceptar, cuándo paga y cuánto
cobra por adelantar el pago.

La semana de Uber empieza el lunes a las 4:00. Si trabajas de noche, cambia **Mi día termina a
las** en Ajustes para que cada turno quede en una sola fecha.

## Date de alta
Las reglas cambian de un país a otro. En algunos la plataforma retiene impuestos y en otros todo
corre por tu cuenta. Consulta el sitio oficial de tu autoridad fiscal antes de pagarle a un
gestor. Averigua cómo registrarte, cuándo declarar y cómo cotizar para salud y retiro. Aparta ese
dinero desde el primer pago.

## Tu primera semana
1. Haz turnos cortos, de día, en calles que conozcas.
2. Anota cada ingreso y cada gasto en el momento.
3. Registra tus horas y tu distancia al terminar.
4. El domingo, mira el saldo y no lo facturado.

> ### Ejemplo
> Las aplicaciones te pagan $4,000 por 40 horas, que parecen $100 por hora. Gastaste $800 en
> combustible, $250 en comida y $150 en mantenimiento. Te quedaron $2,800, o **$70 por hora**
> antes de impuestos.

Esa segunda cifra es la que debes mejorar la próxima semana.

Cuando la tengas, exporta un respaldo desde Ajustes y guárdalo fuera del teléfono. Netlane no
tiene cuenta, así que ese archivo es tu única copia.
`,
};
