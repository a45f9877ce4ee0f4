import { hexToBytes } from "@noble/ciphers/utils.js";
import { avatarFrom } from "./avatar";

// Weather, plants and wildlife: no pair says anything about a person's body,
// origin or beliefs. Both phones must agree, so the order is fixed.
// untranslated: phones in different languages show the same alias
const FIRST_WORDS = words(`
Amber Arctic Autumn Azure Bold Brave Breezy Bright Brisk Calm Cheery Clever
Coastal Copper Coral Cosmic Cozy Curious Dancing Daring Dawn Eager Early
Emerald Friendly Gentle Gliding Golden Happy Hardy Honest Humble Indigo Jade
Jolly Keen Kind Lively Lucky Lunar Mellow Merry Misty Nimble Noble Patient
Plucky Polar Quick Quiet Roaming Silver Sincere Snowy Solar Steady Sunny
Swift Tidy Trusty Velvet Winter Wise Witty`);

// untranslated: as above
const SECOND_WORDS = words(`
Acorn Alpaca Aspen Badger Bamboo Birch Bison Brook Canyon Cedar Clover Comet
Condor Crane Dolphin Dune Elk Falcon Fern Finch Fjord Gecko Glacier Harbor
Hazel Heron Ibis Island Juniper Kestrel Kite Koala Lagoon Lantern Lark Llama
Lotus Lynx Maple Marmot Meadow Meteor Moose Narwhal Orbit Osprey Otter Owl
Pebble Pelican Penguin Pine Puffin Quail River Robin Sparrow Spruce Summit
Toucan Tulip Walnut Willow Wren`);

function words(list: string): string[] {
	return list.trim().split(/\s+/);
}

function pick(list: string[], hexByte: string): string | undefined {
	return list[Number.parseInt(hexByte, 16) % list.length];
}

/** What a stranger is called until their ID rotates. */
export function aliasOf(discoveryId: string): string {
	const first = pick(FIRST_WORDS, discoveryId.slice(-4, -2));
	const second = pick(SECOND_WORDS, discoveryId.slice(-2));
	return `${first} ${second}`;
}

/** The avatar of someone who shares none, from their discovery ID or key. */
export function standInAvatar(hexId: string): number {
	return avatarFrom(hexToBytes(hexId));
}
