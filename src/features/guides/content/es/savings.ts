import type { Guide } from '../../guide';

export const savings: Guide = {
  title: 'Ahorro diario',
  summary: 'Comida, combustible y datos',
  actionLabel: 'Ver en qué se va tu dinero',
  body: `
## Los gastos pequeños se repiten
Para ganar más hay que rodar más, y rodar cuesta. En cambio, lo que ahorras se queda entero en tu
bolsillo. Anota todos tus gastos durante una semana, hasta el café. Después abre Informes y
empieza por la categoría más grande que puedas cambiar.

## Lleva tu comida
Cocina un poco más en la cena y llévalo en una bolsa térmica con hielo, lejos de los pedidos.
Llena una botella grande antes de salir. Compra fruta y galletas en el mercado, no en la
gasolinera.

> ### Ejemplo
> Comer en la calle con una bebida cuesta $110. Desde casa, cuesta $40. Si la llevas cuatro días
> por semana, ahorras $280 a la semana, o **$14,000 en 50 semanas**.

Come antes de la hora pico. Parar a la mitad te cuesta el antojo y las mejores ofertas del día.

## Paga solo los datos que usas
Mira en los ajustes del teléfono cuántos datos gastaste el mes pasado antes de elegir un plan. Las
aplicaciones de trabajo y los mapas consumen poco comparados con el video.

- Descarga mapas, música y pódcast con wifi
- Desactiva la descarga automática en los grupos de mensajes
- Deja las actualizaciones y la subida de fotos solo para el wifi
- Compara planes de prepago, pero mira primero la cobertura: sin señal no hay ofertas

## Gasta menos combustible
Acelera poco a poco, mira lejos y deja rodar el vehículo hasta el semáforo. Apaga el motor
mientras esperas y saca el peso que no necesitas. Revisa la presión cada semana con las llantas
frías, porque una llanta baja gasta más y dura menos.

Carga en una estación de confianza que ya te quede de paso. Desviarte por unos centavos suele
quemar el ahorro. Si cada vez necesitas más combustible para la misma distancia, lleva el vehículo
al taller.

## Dale servicio antes de que falle
Arrancar y frenar todo el día cuenta como uso severo. Sigue ese plan en el manual del propietario,
que vale más que estas referencias:

- Aceite de moto pequeña: hasta 6,000 km o seis meses, y antes con uso intenso
- Cadena: lubrícala cada 500 km y después de la lluvia, y revísala cada 1,000 km
- Aceite de auto: entre 8,000 y 12,000 km, o una vez al año
- Líquido de frenos del auto: cada 2 o 3 años

Una avería cuesta la reparación y los días sin trabajar. Crea un recordatorio que se repita para
cada punto.
`,
};
