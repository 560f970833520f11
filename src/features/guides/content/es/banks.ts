import type { Guide } from '../../guide';

export const banks: Guide = {
  title: 'Bancos digitales',
  summary: 'Deja de pagar comisiones',
  actionLabel: 'Repartir los ingresos de hoy',
  body: `
## Descubre cuánto pagas
Quien conduce mueve poco dinero muchas veces, así que una comisión por operación pesa más de lo
que parece. Revisa el estado de cuenta del mes pasado y los pagos de tus plataformas, y suma:

- La cuota mensual y el cobro por no tener un saldo mínimo
- Los pagos adelantados y las transferencias
- Los retiros y depósitos de efectivo
- Los intereses y la anualidad de la tarjeta

> ### Ejemplo
> Una cuota de $80 y cuatro retiros de $30 en cajeros de otro banco suman $200 al mes. Con una
> cuenta sin cuota y sus propios cajeros, ahorras **$2,400 al año**.

## Busca una cuenta sin comisiones
Muchos bancos digitales no cobran cuota mensual. En México, los bancos deben ofrecer una **cuenta
básica** sin comisiones. En la Unión Europea, los residentes tienen derecho a una cuenta básica,
aunque no siempre es gratis. En Estados Unidos es fácil encontrar cuentas corrientes sin cuota.

Lee la tabla de comisiones, no el anuncio. Comprueba que tus plataformas puedan pagarte ahí, que
puedas depositar efectivo y que te atienda una persona si te bloquean la tarjeta.

## Revisa que tu dinero esté protegido
El seguro de depósitos te devuelve el dinero si el banco quiebra. En México, el IPAB cubre 400,000
UDIS en los bancos, y las sofipos tienen su propio fondo, de 25,000 UDIS. En la Unión Europea son
100,000 euros por persona y banco. En Estados Unidos, la FDIC cubre 250,000 dólares por
depositante y banco.

No toda aplicación es un banco. Averigua qué entidad guarda tu dinero y búscala en el sitio del
seguro de depósitos de tu país.

## Separa cada parte
El dinero de las llantas parece de sobra cuando todo está en un solo saldo. Usa una cuenta para el
trabajo y otra para la casa. Si tu banco tiene apartados, ponles los nombres de la pestaña
Reparto.

1. Al terminar el día, abre Reparto.
2. Deja la parte del combustible en la cuenta de trabajo.
3. Pasa mantenimiento, retiro, vacaciones y ahorro a sus apartados.
4. Págate la ganancia.

Con el reparto inicial, un día de $1,000 da $250 para combustible, $100 para mantenimiento, $50
para el retiro, $50 para vacaciones y $100 para ahorro. Los otros $450 son tuyos.

## Protege tu teléfono de trabajo
Pasa el día desbloqueado y a la vista. Ponle una clave propia a la aplicación del banco, baja el
límite diario de transferencias y guarda tus ahorros en una cuenta que no esté en el teléfono de
trabajo.
`,
};
