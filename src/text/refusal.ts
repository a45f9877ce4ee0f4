/** An action's "no", in words for the person who asked. Its transaction is undone. */
export class Refusal extends Error {
	override name = "Refusal";
}
